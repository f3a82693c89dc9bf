import { GuideArticleScreen } from './screens/GuideArticleScreen';
import { GuideScreen } from './screens/GuideScreen';

export { AskScreen } from './screens/AskScreen';

export const assistantScreens = {
  Guide: GuideScreen,
  GuideArticle: GuideArticleScreen,
};
