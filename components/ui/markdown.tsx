import type { ReactElement } from "react";
import MarkdownDisplay, { MarkdownIt } from "react-native-markdown-display";

import { useColors } from "@/hooks/use-colors";

// A remote image would tell its host which students read the rules, and when.
const parser = MarkdownIt({ html: false, linkify: true, breaks: true }).disable("image");

/** The library opens a link only when this returns true. */
function isAllowedLink(url: string): boolean {
  return /^(https|mailto):/i.test(url);
}

export function Markdown({ source }: Readonly<{ source: string }>): ReactElement {
  const colors = useColors();
  const heading = { fontSize: 16, fontWeight: "700", marginTop: 12, marginBottom: 2 } as const;
  const code = { backgroundColor: colors.track, borderWidth: 0, borderRadius: 6 };

  return (
    <MarkdownDisplay
      markdownit={parser}
      onLinkPress={isAllowedLink}
      style={{
        body: { color: colors.foreground, fontSize: 16, lineHeight: 24 },
        paragraph: { marginTop: 4, marginBottom: 4 },
        heading1: { ...heading, fontSize: 20 },
        heading2: { ...heading, fontSize: 18 },
        heading3: heading,
        heading4: heading,
        heading5: heading,
        heading6: heading,
        list_item: { marginVertical: 2 },
        link: { color: colors.info },
        hr: { backgroundColor: colors.separator, marginVertical: 12 },
        blockquote: { backgroundColor: colors.track, borderColor: colors.outline, marginLeft: 0 },
        code_inline: { ...code, padding: 0 },
        code_block: code,
        fence: code,
        table: { borderColor: colors.separator },
        tr: { borderColor: colors.separator },
      }}
    >
      {source}
    </MarkdownDisplay>
  );
}
