import type { ReactElement } from 'react';

import { TopicLabel } from './TopicLabel';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Text } from '../../../shared/ui/Text';
import { createExcerpt, type GuideSection } from '../domain/guide';

export function ArticleSection({
  topic,
  articles,
}: GuideSection): ReactElement {
  const navigation = useRootNavigation();
  return (
    <>
      <TopicLabel topic={topic} />
      <ListCard>
        {articles.map(({ id, title, body }) => (
          <ListRow
            key={id}
            title={title}
            accessibilityLabel={title}
            hasChevron
            onPress={() =>
              navigation.navigate('GuideArticle', { articleId: id })
            }
          >
            <Text variant="footnote" color="mutedForeground" numberOfLines={2}>
              {createExcerpt(body)}
            </Text>
          </ListRow>
        ))}
      </ListCard>
    </>
  );
}
