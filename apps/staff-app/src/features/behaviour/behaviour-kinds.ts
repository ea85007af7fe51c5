import type { BehaviourKind } from '@chalkline/api-client';
import type { Hue, Icon } from '@chalkline/ui';
import { ThumbsDownIcon } from 'phosphor-react-native/src/icons/ThumbsDown';
import { ThumbsUpIcon } from 'phosphor-react-native/src/icons/ThumbsUp';

const MAX_SUGGESTION_COUNT = 9;

export const KINDS: readonly BehaviourKind[] = ['positive', 'negative'];

export const KIND_STYLES: Record<BehaviourKind, { label: string; hue: Hue; icon: Icon }> = {
  positive: { label: 'Positive', hue: 'success', icon: ThumbsUpIcon },
  negative: { label: 'Negative', hue: 'error', icon: ThumbsDownIcon },
};

const DEFAULT_CATEGORIES: Record<BehaviourKind, readonly string[]> = {
  positive: ['Effort', 'Kindness', 'Teamwork', 'Great work', 'Participation'],
  negative: ['Disruption', 'Homework', 'Off task', 'Unkindness', 'Equipment'],
};

/** Returns the default categories of `kind`, followed by the user's own. */
export function listCategorySuggestions(
  kind: BehaviourKind,
  recentCategories: readonly string[],
): string[] {
  return [...new Set([...DEFAULT_CATEGORIES[kind], ...recentCategories])].slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}
