/** A failure or refusal that a parent screen reports in place. */
export type Problem =
  | 'diskFull'
  | 'saveFailed'
  | 'deleteFailed'
  | 'playbackFailed'
  | 'tooShort'
  | 'permissionDenied'
  | 'microphoneUnavailable'
  | 'recordingInterrupted'
  | 'recordingFailed'
  | 'photoUnreadable'
  | 'photoPickExpired'
  | 'lastVisibleCard'
  | 'customCardLimit';
