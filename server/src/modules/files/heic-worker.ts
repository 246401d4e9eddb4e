// Worker thread entry point. HEIC decoding is synchronous and would block the event loop for seconds.
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';

const image = await decodeHeic({ buffer: workerData as Uint8Array });
parentPort?.postMessage(image, [image.data.buffer as ArrayBuffer]);
