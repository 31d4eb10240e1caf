import { exportOnServer, type ExportFile } from './exportOnServer';
import { printOnDevice } from './printOnDevice';

/** Prints a single payslip or receipt on the phone. The server renders every other export. */
export const exportFile: ExportFile = async (request, options) => {
  const { document, format, language, locale } = request;
  if (format !== 'pdf' || !('payslipId' in document)) return exportOnServer(request, options);

  const { send } = options;
  const { kind, payslipId } = document;
  const printJob = await send(
    'GET /payslips/:payslipId/print-job',
    { params: { payslipId }, query: { kind, language, locale } },
    { quiet: true },
  );
  const file = await printOnDevice(printJob);
  // The upload only adds the PDF to Recent files, so a failure must not withhold it from the user.
  const upload = { query: { name: file.name, payslipId }, body: file.bytes };
  send('POST /files', upload, { quiet: true }).catch(() => undefined);
  return file;
};
