import { Fragment, type ReactElement, useState } from 'react';

import { EmptyState } from '../../../shared/ui/EmptyState';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SearchField } from '../../../shared/ui/SearchField';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { GuideLoadState } from '../components/GuideLoadState';
import { TopicIcon } from '../components/TopicIcon';
import {
  filterArticles,
  type GuideArticle,
  TOPIC_NAMES,
} from '../domain/guide';
import { useGuide } from '../hooks/useGuide';

function ArticleList({ articles }: { articles: GuideArticle[] }): ReactElement {
  const navigation = useRootNavigation();
  if (articles.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title="No matching articles"
        message="Try another word, or ask the assistant."
      />
    );
  }
  const sections = Object.entries(TOPIC_NAMES)
    .map(([topic, name]) => ({
      name,
      items: articles
        .filter(article => article.topic === topic)
        .sort((first, second) => first.title.localeCompare(second.title)),
    }))
    .filter(({ items }) => items.length > 0);
  return (
    <>
      {sections.map(({ name, items }) => (
        <Fragment key={name}>
          <SectionHeader variant="overline" title={name} />
          <ListCard>
            {items.map(({ id, title, topic }) => (
              <ListRow
                key={id}
                title={title}
                leading={<TopicIcon topic={topic} />}
                hasChevron
                onPress={() =>
                  navigation.navigate('GuideArticle', { articleId: id })
                }
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}

export function GuideScreen(): ReactElement {
  const guide = useGuide();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen
      title="Renovation guide"
      subtitle="Rules, contracts and costs in Singapore"
      toolbar={
        guide.articles ? (
          <SearchField
            label="Search the guide"
            value={searchText}
            onChange={setSearchText}
          />
        ) : null
      }
    >
      <ScreenScroll>
        {guide.articles ? (
          <ArticleList articles={filterArticles(guide.articles, searchText)} />
        ) : (
          <GuideLoadState guide={guide} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
