import { EMPTY_DRAFT_CUSTOM_CARD } from '../../domain/custom-card';
import type { Problem } from '../../domain/problem';
import type { DraftRecording } from '../../domain/recording';
import type { AppContext } from '../app-context';
import { deleteDraftFile } from '../delete-draft-file';
import { pickPhoto } from './pick-photo';

export async function pickDraftPhoto(context: AppContext): Promise<Problem | null> {
  const store = context.stores.draftCustomCard;
  const { photo, problem } = await pickPhoto(context);
  if (photo) {
    deleteDraftFile(context, store.getState().photo);
    store.setState({ photo });
  }
  return problem;
}

export function setDraftRecording(context: AppContext, recording: DraftRecording): void {
  const store = context.stores.draftCustomCard;
  deleteDraftFile(context, store.getState().recording);
  store.setState({ recording });
}

export function clearDraftCustomCard(context: AppContext): void {
  const store = context.stores.draftCustomCard;
  deleteDraftFile(context, store.getState().photo);
  deleteDraftFile(context, store.getState().recording);
  store.setState(EMPTY_DRAFT_CUSTOM_CARD);
}
