import { Fragment, type ReactElement, type ReactNode } from 'react';
import { type ImageStyle, type TextStyle, View } from 'react-native';
import { type MarkedStyles, Renderer, useMarkdown } from 'react-native-marked';

import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';

const TEXT_STYLES = {
  reply: { fontSize: 15, lineHeight: 22 },
  article: { fontSize: 17, lineHeight: 26 },
};

/** A model's reply is untrusted, so it loads no image and opens no link. */
class TextOnlyRenderer extends Renderer {
  constructor(private readonly textStyle: TextStyle) {
    super();
  }

  override list(...parameters: Parameters<Renderer['list']>): ReactNode {
    return (
      <View key={this.getKey()} className="gap-1">
        {super.list(...parameters)}
      </View>
    );
  }

  override image(_uri: string, alt = ''): ReactNode {
    return this.text(alt, this.textStyle);
  }

  override linkImage(
    _href: string,
    uri: string,
    alt?: string,
    _style?: ImageStyle,
  ): ReactNode {
    return this.image(uri, alt);
  }

  override link(children: string | ReactNode[]): ReactNode {
    return this.text(children, this.textStyle);
  }
}

function createStyles(text: TextStyle): MarkedStyles {
  const strong: TextStyle = { ...text, fontWeight: '600' };
  const heading = {
    ...strong,
    marginVertical: 0,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  return {
    text,
    em: text,
    li: text,
    link: { ...text, fontStyle: 'normal' },
    strikethrough: text,
    codespan: text,
    codeText: text,
    strong,
    list: { paddingRight: 4 },
    paragraph: { paddingVertical: 0 },
    h1: heading,
    h2: heading,
    h3: heading,
    h4: heading,
    h5: heading,
    h6: heading,
  };
}

interface MarkdownProps {
  text: string;
  variant: keyof typeof TEXT_STYLES;
}

/** Selectable paragraphs, lists and bold text. */
export function Markdown({ text, variant }: MarkdownProps): ReactElement {
  const { foreground, muted, border } = useThemeColors();
  const textStyle = { ...TEXT_STYLES[variant], color: foreground };
  const blocks = useMarkdown(text, {
    // A renderer numbers its keys from creation, so a reused one would remount the text.
    renderer: new TextOnlyRenderer(textStyle),
    styles: createStyles(textStyle),
    theme: {
      colors: { text: foreground, link: foreground, code: muted, border },
    },
  });
  return (
    <View className={variant === 'article' ? 'gap-3.5' : 'gap-2'}>
      {blocks.map((block, index) => (
        <Fragment key={index}>{block}</Fragment>
      ))}
    </View>
  );
}
