import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { ExportButtons } from '@/components/documents/ExportButtons';
import { renderPart } from './support/renderApp';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const contents = new Map();
  class MemoryFile {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    create() {}
    write = (bytes) => contents.set(this.uri, bytes);
    bytes = async () => contents.get(this.uri);
    delete = () => contents.delete(this.uri);
  }
  return { File: MemoryFile, Paths: { cache: 'file:///cache' } };
});

const BYTES = Uint8Array.from([37, 80, 68, 70]);
const PAYSLIP = { kind: 'payslip', payslipId: 'payslip-1' };
const PAYSLIPS = { kind: 'payslips', periodId: 'period-1' };
const PRINT_JOB = {
  fileName: 'Payslip.pdf',
  html: '<p>Total</p>',
  page: { width: 595, height: 842, margin: 42 },
};

async function startPdfExport(document, replies) {
  const services = await renderPart(<ExportButtons document={document} />, {
    replies: {
      'GET /payslips/:payslipId/print-job': PRINT_JOB,
      'POST /files': { id: 'file-1' },
      'POST /exports': { fileId: 'file-1' },
      'GET /files/:fileId/status': { status: 'ready', progress: 1 },
      'GET /files/:fileId': { name: 'Payslips.pdf', contentType: 'application/pdf', bytes: BYTES },
      'DELETE /files/:fileId': {},
      ...replies,
    },
  });
  await pressButton('Export PDF');
  return services;
}

const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

async function waitForSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.calls[0];
  return { uri, bytes: await new File(uri).bytes() };
}

const waitForCall = (api, route, request) =>
  waitFor(() => expect(api.call).toHaveBeenCalledWith(route, request, expect.anything()));

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockImplementation(async () => {
    const file = new File('file:///print/output.pdf');
    file.write(BYTES);
    return { uri: file.uri };
  });
});

test('a payslip is printed with expo-print at the page size of its template', async () => {
  await startPdfExport(PAYSLIP);
  await waitForSharedFile();
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: PRINT_JOB.html,
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
  });
});

test('a printed payslip is stored through POST /files', async () => {
  const { api } = await startPdfExport(PAYSLIP);
  await waitForCall(api, 'POST /files', {
    query: { name: 'Payslip.pdf', payslipId: 'payslip-1' },
    body: BYTES,
  });
});

test('a printed payslip is shared even if its upload fails', async () => {
  await startPdfExport(PAYSLIP, { 'POST /files': undefined });
  expect(await waitForSharedFile()).toEqual({ uri: 'file:///cache/Payslip.pdf', bytes: BYTES });
});

test('a failed print offers Retry', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('Print failed'));
  await startPdfExport(PAYSLIP);
  await pressButton('Retry');
  expect((await waitForSharedFile()).bytes).toEqual(BYTES);
});

test('a file that the server exported is saved and shared', async () => {
  await startPdfExport(PAYSLIPS);
  expect(await waitForSharedFile()).toEqual({ uri: 'file:///cache/Payslips.pdf', bytes: BYTES });
});

test('an export that fails on the server shows an error', async () => {
  await startPdfExport(PAYSLIPS, {
    'GET /files/:fileId/status': { status: 'failed', progress: 0 },
  });
  expect(await screen.findByText('The export failed. Try again.')).toBeOnTheScreen();
});

test('a long export shows its progress until it is cancelled', async () => {
  const { api } = await startPdfExport(PAYSLIPS, {
    'GET /files/:fileId/status': { status: 'pending', progress: 0.4 },
  });
  await screen.findByText('Preparing the file: 40%');
  await pressButton('Cancel');
  await waitForCall(api, 'DELETE /files/:fileId', { params: { fileId: 'file-1' } });
  expect(shareAsync).not.toHaveBeenCalled();
});
