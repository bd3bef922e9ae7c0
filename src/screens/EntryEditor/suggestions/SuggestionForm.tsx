import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardHeader } from '../../../components/Card';
import { TextField } from '../../../components/forms/TextField';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { limits } from '../../../services/api/limits.generated';
import { createStyles } from '../../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import { SuggestionRow, SuggestionsSkeleton } from './SuggestionRow';
import { UnavailableBanner } from './UnavailableBanner';
import type { SuggestionState } from './useSuggestions';
import { WritingPrompts } from './WritingPrompts';

interface SuggestionFormProps {
  state: SuggestionState;
  items: string[];
  onSelect(text: string): void;
}

export function SuggestionForm({ state, items, onSelect }: SuggestionFormProps): ReactElement {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { suggestions, remainingRequestCount, isLoading } = state;
  const isQuotaExhausted = remainingRequestCount === 0;
  const hasSuggestions = suggestions.length > 0;
  const isUnavailable = state.hasFailed || (!hasSuggestions && (isOffline || isQuotaExhausted));
  const isRepeat = hasSuggestions || state.hasFailed;

  return (
    <>
      <CardHeader
        icon="creation"
        title="Need an idea?"
        trailing={
          remainingRequestCount !== undefined && (
            <AppText
              variant="metadata"
              color="textSubtle"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {`${remainingRequestCount} left today`}
            </AppText>
          )
        }
      />
      <TextField
        label="A note about your day"
        isLabelHidden
        multiline
        placeholder="How was your day? A few words will do, even on a hard one."
        hint="Only this note goes to the AI. We don't keep it."
        error={state.isNoteMissing ? 'Write a few words about your day first.' : undefined}
        maxLength={limits.noteText.maxLength}
        value={state.note}
        onChangeText={state.changeNote}
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={isLoading ? undefined : state.requestSuggestions}
        style={styles.note}
      />
      {isLoading && <SuggestionsSkeleton />}
      {!isLoading && hasSuggestions && (
        <View role="group" aria-label="Suggestions" aria-live="polite" style={styles.list}>
          {suggestions.map((suggestion, index) => (
            <SuggestionRow
              key={index}
              text={suggestion}
              isAdded={items.includes(suggestion)}
              onPress={() => onSelect(suggestion)}
            />
          ))}
        </View>
      )}
      {!isLoading && isUnavailable && (
        <>
          <UnavailableBanner isQuotaExhausted={isQuotaExhausted} />
          <WritingPrompts onSelect={onSelect} />
        </>
      )}
      <Button
        label={isRepeat ? 'Suggest again' : 'Suggest ideas'}
        icon={isRepeat ? 'refresh' : 'creation'}
        variant={hasSuggestions || isUnavailable ? 'secondary' : 'primary'}
        isPending={isLoading}
        onPress={state.requestSuggestions}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  note: { ...typography.body, minHeight: 66 },
  list: { gap: spacing.md },
}));
