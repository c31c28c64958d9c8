import type { PhotoPicker } from '../../src/services/photo-picker';
import type { FakeDisk } from './fake-disk';

/** Writes photos whose bytes read `pick-1`, `pick-2` and so on. */
export class FakePhotoPicker implements PhotoPicker {
  outcome: 'picked' | 'cancelled' | 'unreadable' = 'picked';
  delayMs = 0;
  private pickCount = 0;

  constructor(private readonly disk: FakeDisk) {}

  pickPhoto = async () => {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.outcome === 'cancelled') return null;
    if (this.outcome === 'unreadable') throw new Error('Image cannot be decoded');
    this.pickCount += 1;
    const uri = this.disk.writeTemporaryFile(Buffer.from(`pick-${this.pickCount}`));
    return { uri, width: 900, height: 1200 };
  };
}
