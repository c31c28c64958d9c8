import type { CaptureOptions, CaptureResult, Microphone } from '../../src/services/microphone';
import type { FakeDisk } from './fake-disk';
import { createM4a } from './m4a';

/** Writes recordings labelled `capture-1`, `capture-2` and so on. */
export class FakeMicrophone implements Microphone {
  isConnected = true;
  isBusy = false;
  isOpen = false;
  isPermitted = false;
  permissionRequestCount = 0;
  levelDb = -20;
  /** When true, the recorder reports success and leaves no audio. */
  isFileEmpty = false;
  answerPermissionPrompt = async () => true;
  /** Simulates an incoming call. */
  interruptCapture: () => void = () => undefined;
  private captureCount = 0;

  constructor(private readonly disk: FakeDisk) {}

  isAvailable = async () => this.isConnected;

  hasPermission = async () => this.isPermitted;

  requestPermission = async () => {
    this.permissionRequestCount += 1;
    this.isPermitted = await this.answerPermissionPrompt();
    return this.isPermitted;
  };

  startCapture = async ({ maxDurationMs, onSample }: CaptureOptions) => {
    if (!this.isPermitted || this.isBusy || this.isOpen)
      throw new Error('Microphone is not usable');
    this.isOpen = true;
    const startedAt = Date.now();
    let requestStop: (isAborted: boolean) => void;
    const stopRequest = new Promise<boolean>((resolve) => {
      requestStop = resolve;
    });

    const timer = setInterval(() => {
      const elapsedMs = Date.now() - startedAt;
      if (elapsedMs >= maxDurationMs) requestStop(false);
      else onSample({ elapsedMs, levelDb: this.levelDb });
    }, 100);

    const result = stopRequest.then((isAborted): CaptureResult => {
      clearInterval(timer);
      this.isOpen = false;
      return isAborted ? { status: 'interrupted' } : this.writeCapture(Date.now() - startedAt);
    });
    this.interruptCapture = () => requestStop(true);
    return { result, stop: () => requestStop(false), abort: this.interruptCapture };
  };

  private writeCapture(durationMs: number): CaptureResult {
    if (this.isFileEmpty) return { status: 'empty', durationMs };
    this.captureCount += 1;
    const uri = this.disk.writeTemporaryFile(createM4a(durationMs, `capture-${this.captureCount}`));
    return { status: 'completed', uri, durationMs };
  }
}
