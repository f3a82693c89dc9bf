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
