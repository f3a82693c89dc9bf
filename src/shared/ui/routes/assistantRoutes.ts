export type AssistantRoutes = {
  GuideArticle: { articleId: string };
};
