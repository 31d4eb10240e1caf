export const reports = {
  export: {
    pdf: 'Export PDF',
    xlsx: 'Export Excel',
    preparing: 'Preparing the file',
    progress: 'Preparing the file: {{percent}}',
  },
};
