import { type ReactElement, useState } from 'react';

import { ChipGroup } from '../../../shared/ui/ChipGroup';
import { EmptyState } from '../../../shared/ui/EmptyState';
import type { Option } from '../../../shared/ui/option';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SearchField } from '../../../shared/ui/SearchField';
import { ArticleSection } from '../components/ArticleSection';
import { GuideLoadState } from '../components/GuideLoadState';
import {
  filterArticles,
  groupArticles,
  type GuideTopic,
  TOPIC_NAMES,
  TOPICS,
} from '../domain/guide';
import { useGuide } from '../hooks/useGuide';

type TopicFilter = GuideTopic | 'all';

const TOPIC_OPTIONS: Option<TopicFilter>[] = [
  { value: 'all', label: 'All' },
  ...TOPICS.map(topic => ({ value: topic, label: TOPIC_NAMES[topic] })),
];

export function GuideScreen(): ReactElement {
  const guide = useGuide();
  const [searchText, setSearchText] = useState('');
  const [topicFilter, setTopicFilter] = useState<TopicFilter>('all');
  const sections = groupArticles(
    filterArticles(guide.articles ?? [], searchText),
  ).filter(({ topic }) => topicFilter === 'all' || topic === topicFilter);

  function clearFilters() {
    setSearchText('');
    setTopicFilter('all');
  }

  return (
    <Screen
      title="Renovation guide"
      subtitle="Rules, contracts and costs in Singapore"
      toolbar={
        guide.articles ? (
          <>
            <SearchField
              label="Search the guide"
              value={searchText}
              onChange={setSearchText}
            />
            <ChipGroup
              label="Topic"
              options={TOPIC_OPTIONS}
              value={topicFilter}
              onChange={setTopicFilter}
            />
          </>
        ) : null
      }
    >
      {/* The key resets the scroll offset when the topic changes. */}
      <ScreenScroll key={topicFilter}>
        {guide.articles ? null : <GuideLoadState guide={guide} />}
        {guide.articles && sections.length === 0 ? (
          <EmptyState
            size="compact"
            illustration="search"
            title="No matching articles"
            message="Try another word, or ask the assistant."
            action={{
              label: 'Show all articles',
              variant: 'secondary',
              onPress: clearFilters,
            }}
          />
        ) : null}
        {sections.map(section => (
          <ArticleSection key={section.topic} {...section} />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
