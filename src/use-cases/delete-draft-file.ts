import type { AppContext } from './app-context';

/** Deletes the temporary file of a draft. After a failure, the next start deletes it. */
export function deleteDraftFile(context: AppContext, draft: { uri: string } | null): void {
  if (draft) context.services.files.deleteTemporaryFile(draft.uri).catch(console.warn);
}
