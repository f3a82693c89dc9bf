import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../../../shared/ui/Icon';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Text } from '../../../shared/ui/Text';
import { useGuide } from '../hooks/useGuide';

/** The guide articles that the model was given for a reply. */
export function ReplySources({
  articleIds,
}: {
  articleIds: string[];
}): ReactElement {
  const navigation = useRootNavigation();
  const { articles } = useGuide();
  const sources = articleIds.flatMap(
    articleId => articles?.find(({ id }) => id === articleId) ?? [],
  );
  return (
    <>
      {sources.map(({ id, title }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Read the guide: ${title}`}
          onPress={() => navigation.navigate('GuideArticle', { articleId: id })}
          className="min-h-11 flex-row items-center gap-2 border-t border-border py-2 pl-4 pr-3 active:bg-muted"
        >
          <Icon icon={BookOpen} color="primaryText" size={16} />
          <Text variant="label" color="primaryText" className="flex-1">
            {title}
          </Text>
          <Icon icon={ChevronRight} color="mutedForeground" size={16} />
        </Pressable>
      ))}
    </>
  );
}
