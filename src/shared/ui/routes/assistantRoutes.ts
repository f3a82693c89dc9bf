export type AssistantRoutes = {
  Guide: undefined;
  GuideArticle: { articleId: string };
};
