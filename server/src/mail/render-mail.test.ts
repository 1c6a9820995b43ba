import { describe, expect, it } from 'vitest';
import { renderMail } from './render-mail.ts';

const config = { PUBLIC_URL: 'https://learn.example.edu' };
const recipient = { fullName: `<b>Zoë</b> "O'Neil"`, email: 'zoe@example.com' };
const content = { subject: 'Welcome', heading: 'You’re in', paragraphs: ['Cut & <sew>'] };

describe('renderMail', () => {
  it('leaves the text part unescaped', () => {
    expect(renderMail(config, recipient, content).text).toBe(
      `Hello <b>Zoë</b> "O'Neil",\n\nCut & <sew>\n\nCroquis\n`,
    );
  });

  it('escapes the name and the paragraphs in the HTML part', () => {
    const { html } = renderMail(config, recipient, content);

    expect(html).toContain('Hello &lt;b&gt;Zoë&lt;/b&gt; &quot;O&#x27;Neil&quot;,');
    expect(html).toContain('Cut &amp; &lt;sew&gt;');
  });

  it('puts the URL of the action on its own line of the text part', () => {
    const action = { label: 'Open', url: 'https://learn.example.edu/a?b=1&c=2' };

    const { text } = renderMail(config, recipient, { ...content, action });

    expect(text).toContain('\nOpen:\nhttps://learn.example.edu/a?b=1&c=2\n');
  });
});
