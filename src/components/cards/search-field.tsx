import type { ReactElement } from 'react';
import { useMessages } from '../../hooks/use-settings';
import { colors } from '../../theme/colors';
import { Icon } from '../ui/icon';
import { RoundButton } from '../ui/round-button';
import { TextField } from '../ui/text-field';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { cards } = useMessages();
  return (
    <TextField
      role="searchbox"
      aria-label={cards.search}
      placeholder={cards.searchPlaceholder}
      autoCorrect={false}
      enterKeyHint="search"
      value={query}
      onChangeText={onChange}
      leading={<Icon name="search" size={20} color={colors.textSecondary} />}
      trailing={
        query !== '' && (
          <RoundButton
            variant="plain"
            icon="close-circle"
            label={cards.clearSearch}
            color={colors.textSecondary}
            onPress={() => {
              onChange('');
            }}
          />
        )
      }
    />
  );
}
