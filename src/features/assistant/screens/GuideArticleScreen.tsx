import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { EmptyState } from '../../../shared/ui/EmptyState';
import { Icon } from '../../../shared/ui/Icon';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { showNotice } from '../../../shared/ui/notices';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';
import { GuideLoadState } from '../components/GuideLoadState';
import { Markdown } from '../components/Markdown';
import { TopicLabel } from '../components/TopicLabel';
import type { GuideArticle } from '../domain/guide';
import { useGuide } from '../hooks/useGuide';

function openSource(url: string): void {
  Linking.openURL(url).catch(() =>
    showNotice("Can't open the link on this phone", 'error'),
  );
}

function getHostName(url: string): string | undefined {
  return /^https?:\/\/(?:www\.)?([^/?]+)/.exec(url)?.[1];
}

function ArticleBody({ article }: { article?: GuideArticle }): ReactElement {
  if (!article) {
    return (
      <EmptyState
        illustration="search"
        title="This article has been removed"
        message="Go back to see the rest of the guide."
      />
    );
  }
  return (
    <>
      <View className="gap-3 pb-3">
        <TopicLabel topic={article.topic} />
        <Text role="heading" variant="title">
          {article.title}
        </Text>
        <Markdown text={article.body} variant="article" />
      </View>
      <SectionHeader variant="overline" title="Sources" />
      <ListCard>
        {article.sources.map(({ name, url }) => (
          <ListRow
            key={url}
            role="link"
            title={name}
            subtitle={getHostName(url)}
            trailing={
              <Icon icon={ExternalLink} color="mutedForeground" size={18} />
            }
            onPress={() => openSource(url)}
          />
        ))}
      </ListCard>
      <Text variant="footnote" color="mutedForeground">
        Rules and prices change. Check the source before you rely on this.
      </Text>
    </>
  );
}

export function GuideArticleScreen({
  route,
}: RootScreenProps<'GuideArticle'>): ReactElement {
  const guide = useGuide();
  const { articleId } = route.params;
  return (
    <Screen title="Renovation guide">
      <ScreenScroll>
        {guide.articles ? (
          <ArticleBody
            article={guide.articles.find(({ id }) => id === articleId)}
          />
        ) : (
          <GuideLoadState guide={guide} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
