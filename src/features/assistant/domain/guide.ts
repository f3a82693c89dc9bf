import type { components } from '../../../shared/api/schema.generated';

export type GuideArticle = components['schemas']['GuideArticle'];
export type GuideTopic = GuideArticle['topic'];

/** In display order. */
export const TOPIC_NAMES: Record<GuideTopic, string> = {
  rules: 'Rules and permits',
  contracts: 'Firms and contracts',
  money: 'Money',
  works: 'Work and materials',
};

export const TOPICS = Object.keys(TOPIC_NAMES) as GuideTopic[];

/** More than two lines hold on any phone. */
const MAX_EXCERPT_LENGTH = 200;

/** Returns the articles that contain every word of `searchText`. */
export function filterArticles(
  articles: readonly GuideArticle[],
  searchText: string,
): GuideArticle[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return articles.filter(({ title, keywords, body }) => {
    const text = `${title} ${keywords} ${body}`.toLowerCase();
    return words.every(word => text.includes(word));
  });
}

export interface GuideSection {
  topic: GuideTopic;
  articles: GuideArticle[];
}

/** Returns the topics that have an article, in display order, each sorted by title. */
export function groupArticles(
  articles: readonly GuideArticle[],
): GuideSection[] {
  return TOPICS.map(topic => ({
    topic,
    articles: articles
      .filter(article => article.topic === topic)
      .sort((first, second) => first.title.localeCompare(second.title)),
  })).filter(section => section.articles.length > 0);
}

/** Returns the start of a Markdown `body` as one line, without bold and list markers. */
export function createExcerpt(body: string): string {
  return body
    .replace(/\*\*|^(?:-|\d+\.) /gm, '')
    .replace(/(\w)\n+/g, '$1. ')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_EXCERPT_LENGTH);
}
