import type { ReactElement } from 'react';
import { DeleteAllRecordingsRow } from '../components/settings/delete-all-recordings-row';
import { IntervalRow } from '../components/settings/interval-row';
import type { IconName } from '../components/ui/icon';
import { LinkRow } from '../components/ui/link-row';
import { ProblemNotice } from '../components/ui/notice';
import { PageHeader, PageScroll, ParentPage } from '../components/ui/parent-page';
import { RowContent } from '../components/ui/row-content';
import { RowGroup } from '../components/ui/row-group';
import { SegmentedControl } from '../components/ui/segmented-control';
import { SwitchRow } from '../components/ui/switch-row';
import { LANGUAGES } from '../domain/language';
import type { Settings } from '../domain/settings';
import { useHasMicrophone } from '../hooks/use-has-microphone';
import { useRecordedCards } from '../hooks/use-recordings';
import { useMessages } from '../hooks/use-settings';
import { useSettingsEditor } from '../hooks/use-settings-editor';
import { LANGUAGE_NAMES } from '../i18n/messages';

type SwitchKey = Exclude<keyof Settings, 'language' | 'autoForwardSec'>;

export function SettingsScreen(): ReactElement {
  const { settings: text, about, cardForm, cards, recordDeck, recordings } = useMessages();
  const { settings, problem, changeSettings, stepInterval, deleteAllRecordings } =
    useSettingsEditor();
  const recordingCount = useRecordedCards().length;
  const hasMicrophone = useHasMicrophone();

  const renderSwitch = (key: SwitchKey, icon: IconName, label: string): ReactElement => (
    <SwitchRow
      icon={icon}
      label={label}
      isOn={settings[key]}
      onChange={(isOn) => {
        changeSettings({ [key]: isOn });
      }}
    />
  );

  return (
    <ParentPage
      header={<PageHeader title={text.title} />}
      footer={problem && <ProblemNotice problem={problem} />}
    >
      <PageScroll>
        <RowGroup title={text.language}>
          <SegmentedControl
            label={text.language}
            values={LANGUAGES}
            selectedValue={settings.language}
            getLabel={(language) => LANGUAGE_NAMES[language]}
            onSelect={(language) => {
              changeSettings({ language });
            }}
          />
        </RowGroup>
        <RowGroup title={text.sounds}>
          {renderSwitch('voiceOn', 'chatbubble-outline', text.voice)}
          {renderSwitch('animalSoundOn', 'paw-outline', text.animalSounds)}
          {renderSwitch('effectsOn', 'notifications-outline', text.effects)}
          {renderSwitch('flipSoundOn', 'musical-notes-outline', text.flipSound)}
        </RowGroup>
        <RowGroup title={text.autoForward}>
          {renderSwitch('autoForward', 'play-forward-outline', text.autoForwardSwitch)}
          <IntervalRow seconds={settings.autoForwardSec} onStep={stepInterval} />
        </RowGroup>
        <RowGroup
          title={text.yourVoice}
          hint={hasMicrophone === false ? text.noMicrophoneHint : text.recordButtonHint}
        >
          {renderSwitch('showRecordButton', 'mic-outline', text.showRecordButton)}
        </RowGroup>
        <RowGroup>
          <LinkRow icon="layers-outline" label={recordDeck.title} href="/settings/record-deck" />
          <LinkRow
            icon="albums-outline"
            label={recordings.title}
            value={recordingCount > 0 ? String(recordingCount) : undefined}
            href="/settings/recordings"
          />
          <DeleteAllRecordingsRow onConfirm={deleteAllRecordings} />
        </RowGroup>
        <RowGroup title={text.yourCards} hint={text.cardsHint}>
          <LinkRow icon="grid-outline" label={cards.title} href="/settings/cards" />
          <LinkRow icon="add" label={cardForm.addTitle} href="/settings/add-card" />
        </RowGroup>
        <RowGroup title={text.childLock}>
          <RowContent label={text.guidedAccess} detail={text.guidedAccessSteps} />
          <RowContent label={text.appPinning} detail={text.appPinningSteps} />
        </RowGroup>
        <RowGroup>
          <LinkRow icon="information-circle-outline" label={about.title} href="/settings/about" />
        </RowGroup>
      </PageScroll>
    </ParentPage>
  );
}
