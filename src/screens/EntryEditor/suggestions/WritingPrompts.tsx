import { getDayOfYear } from 'date-fns/getDayOfYear';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TextButton } from '../../../components/TextButton';
import { createStyles } from '../../../theme/createStyles';
import { SuggestionRow } from './SuggestionRow';

/** Each prompt is the start of a sentence that the user finishes. */
const PROMPT_SETS = [
  ['Someone who made today easier was', 'A small comfort today was', 'Something I got through was'],
  ['The best thing I tasted was', 'I felt at ease when', "I'm glad I can count on"],
  ['I smiled when', 'Something beautiful I noticed was', "I'm looking forward to"],
  ['A kindness I received was', 'My body let me', 'A place where I feel safe is'],
  ['Something I learned was', 'A sound I enjoyed was', "An everyday thing I'd miss is"],
  ['One thing that went right was', 'I was glad to hear from', 'I took care of myself by'],
  ['A memory that still warms me is', 'A quiet moment I had was', "I'd like to thank"],
];

export function WritingPrompts({ onSelect }: { onSelect(text: string): void }): ReactElement {
  const styles = useStyles();
  const [promptSetIndex, setPromptSetIndex] = useState(() => getDayOfYear(new Date()));
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          Finish a sentence
        </AppText>
        <TextButton label="More prompts" onPress={() => setPromptSetIndex(promptSetIndex + 1)} />
      </View>
      <View role="group" aria-label="Writing prompts" style={styles.list}>
        {PROMPT_SETS[promptSetIndex % PROMPT_SETS.length].map(prompt => (
          <SuggestionRow key={prompt} text={`${prompt}…`} onPress={() => onSelect(`${prompt} `)} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
  list: { gap: spacing.md },
}));
