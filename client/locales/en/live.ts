export const live = {
  presence: {
    not_arrived: 'Not arrived',
    late: 'Late',
    present: 'Present',
    expected: 'Expected',
    absent: 'Absent',
  },
};
