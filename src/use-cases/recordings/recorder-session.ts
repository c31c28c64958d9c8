import { createStore } from 'zustand/vanilla';
import type { Problem } from '../../domain/problem';
import {
  isSilent,
  MAX_RECORDING_MS,
  MIN_RECORDING_MS,
  type DraftRecording,
  type MeterSample,
} from '../../domain/recording';
import type { Capture, CaptureResult } from '../../services/microphone';
import type { AppStatus } from '../../services/system';
import type { AppContext } from '../app-context';
import type { Clip } from '../playback/player-pool';
import { deleteDraftFile } from '../delete-draft-file';
import { diagnoseFailure } from '../storage-task';

export type RecorderStatus =
  'idle' | 'requestingPermission' | 'starting' | 'recording' | 'playing' | 'saving';

export interface RecorderState {
  status: RecorderStatus;
  /** The latest usable capture. A failed capture does not replace it. */
  draft: DraftRecording | null;
  /** The meter samples of the running capture, or else of `draft`. */
  samples: readonly MeterSample[];
  problem: Problem | null;
}

/** Runs the recorder for one card, from `open` until the function that it returns is called. */
export class RecorderSession {
  readonly store = createStore<RecorderState>(() => ({
    status: 'idle',
    draft: null,
    samples: [],
    problem: null,
  }));

  private capture: Capture | null = null;
  private isOpen = false;

  constructor(private readonly context: AppContext) {}

  open(): () => void {
    this.isOpen = true;
    const unsubscribe = this.context.services.system.subscribeToAppStatus((status) => {
      this.handleAppStatus(status);
    });
    return () => {
      this.isOpen = false;
      unsubscribe();
      this.capture?.abort();
      this.stopPlayback();
      // A running save still needs the file.
      if (this.store.getState().status !== 'saving') this.discardDraft();
    };
  }

  async record(): Promise<void> {
    if (!this.leaveIdle('starting')) return;
    const previousSamples = this.store.getState().samples;
    const problem = await this.runCapture().catch((error: unknown) =>
      diagnoseFailure(this.context, error, 'recordingFailed'),
    );
    this.capture = null;
    this.store.setState(({ samples }) => ({
      status: 'idle',
      problem,
      samples: problem ? previousSamples : samples,
    }));
    if (!this.isOpen) this.discardDraft();
  }

  stopRecording(): void {
    this.capture?.stop();
  }

  play(clip: Clip): void {
    if (!this.leaveIdle('playing')) return;
    this.context.playerPool.play(clip, (result) => {
      this.store.setState({
        status: 'idle',
        problem: result === 'failed' ? 'playbackFailed' : null,
      });
    });
  }

  stopPlayback(): void {
    if (this.store.getState().status !== 'playing') return;
    this.context.playerPool.stopAll();
    this.store.setState({ status: 'idle' });
  }

  /** Returns whether the draft was saved. On success, `saveDraft` owns its temporary file. */
  async save(saveDraft: (draft: DraftRecording) => Promise<Problem | null>): Promise<boolean> {
    const { draft } = this.store.getState();
    if (!draft || !this.leaveIdle('saving')) return false;
    const problem = await saveDraft(draft);
    this.store.setState({ status: 'idle', problem, draft: problem ? draft : null });
    if (!this.isOpen) this.discardDraft();
    return problem === null;
  }

  discardDraft(): void {
    this.stopPlayback();
    deleteDraftFile(this.context, this.store.getState().draft);
    this.store.setState({ draft: null, samples: [], problem: null });
  }

  /** Stops any playback and enters `status`. Returns false if another operation is running. */
  private leaveIdle(status: RecorderStatus): boolean {
    this.stopPlayback();
    if (this.store.getState().status !== 'idle') return false;
    this.store.setState({ status, problem: null });
    return true;
  }

  private async runCapture(): Promise<Problem | null> {
    const { microphone } = this.context.services;
    if (!(await microphone.isAvailable())) return 'microphoneUnavailable';
    if (!(await microphone.hasPermission())) {
      this.store.setState({ status: 'requestingPermission' });
      if (!(await microphone.requestPermission())) return 'permissionDenied';
    }
    if (!this.isVisible()) return 'recordingInterrupted';

    this.store.setState({ status: 'starting', samples: [] });
    try {
      this.capture = await microphone.startCapture({
        maxDurationMs: MAX_RECORDING_MS,
        onSample: (sample) => {
          this.store.setState(({ samples }) => ({ samples: [...samples, sample] }));
        },
      });
    } catch (error) {
      return diagnoseFailure(this.context, error, 'microphoneUnavailable');
    }

    if (this.isVisible()) this.store.setState({ status: 'recording' });
    else this.capture.abort();
    return this.acceptResult(await this.capture.result);
  }

  private acceptResult(result: CaptureResult): Problem | null {
    if (result.status === 'interrupted') return 'recordingInterrupted';
    if (result.durationMs < MIN_RECORDING_MS) {
      if (result.status === 'completed') deleteDraftFile(this.context, result);
      return 'tooShort';
    }
    if (result.status === 'empty') {
      throw new Error(`The recorder wrote no audio in ${result.durationMs} ms`);
    }

    const { draft, samples } = this.store.getState();
    deleteDraftFile(this.context, draft);
    const durationMs = Math.min(result.durationMs, MAX_RECORDING_MS);
    this.store.setState({ draft: { uri: result.uri, durationMs, isSilent: isSilent(samples) } });
    return null;
  }

  /** iOS is still `inactive` for a moment after its permission dialog closes. */
  private isVisible(): boolean {
    return this.isOpen && this.context.services.system.getAppStatus() !== 'background';
  }

  private handleAppStatus(status: AppStatus): void {
    if (status === 'active') {
      this.clearResolvedProblem().catch(console.warn);
    } else {
      this.capture?.abort();
      this.stopPlayback();
    }
  }

  /** The parent may have granted the permission, or connected a microphone, while away. */
  private async clearResolvedProblem(): Promise<void> {
    const { microphone } = this.context.services;
    const { problem } = this.store.getState();
    const isResolved =
      (problem === 'permissionDenied' && (await microphone.hasPermission())) ||
      (problem === 'microphoneUnavailable' && (await microphone.isAvailable()));
    if (isResolved) this.store.setState({ problem: null });
  }
}
