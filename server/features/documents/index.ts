import { documentRoutes } from '@salver/core/api/routes/documents';
import { found } from '@salver/core/api/refusal';
import { getPageSize } from '@salver/core/documents/stylesheet';
import { handle, type Feature } from '../../platform/feature';
import { startExport } from './exportJob';
import { loadDocument } from './loadDocument';

export const documents: Feature = {
  routes: handle(documentRoutes, {
    'POST /exports': (scope, { body }) => startExport(scope, body),
    'GET /payslips/:payslipId/print-job': async (scope, { params, query }) => {
      const document = await loadDocument(scope, { ...params, kind: query.kind }, query);
      const renderHtml = found(document.htmlBatches[0]);
      return {
        fileName: `${document.baseName}.pdf`,
        html: renderHtml(),
        page: getPageSize(scope.agency.country),
      };
    },
  }),
};
