import { EMPTY_DRAFT_CUSTOM_CARD } from '../../domain/custom-card';
import type { Problem } from '../../domain/problem';
import type { DraftRecording } from '../../domain/recording';
import type { AppContext } from '../app-context';
import { discardDraft } from '../storage-task';
import { pickPhoto } from './card-photos';

export function pickDraftPhoto(context: AppContext): Promise<Problem | null> {
  const store = context.stores.draftCustomCard;
  return pickPhoto(context, (photo) => {
    discardDraft(context, store.getState().photo);
    store.setState({ photo });
    return null;
  });
}

export function setDraftRecording(context: AppContext, recording: DraftRecording): void {
  const store = context.stores.draftCustomCard;
  discardDraft(context, store.getState().recording);
  store.setState({ recording });
}

export function clearDraftCustomCard(context: AppContext): void {
  const store = context.stores.draftCustomCard;
  discardDraft(context, store.getState().photo);
  discardDraft(context, store.getState().recording);
  store.setState(EMPTY_DRAFT_CUSTOM_CARD);
}
