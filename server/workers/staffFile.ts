import { readStaffFile } from '../features/staffImport/readStaffFile';
import { serveTask } from '../platform/workerThread';

await serveTask(readStaffFile);
