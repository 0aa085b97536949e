import { createHash } from 'node:crypto';
import { SIGN_IN_KEY } from '@powerlog/shared/vocabulary';
import { dotted } from '@powerlog/shared/wording';

export type Caption = { exercise: string | undefined; figures: string };

const STYLE = `
body { margin: 0; background: #000; color: #f5f5f7; font: 15px/1.4 system-ui, sans-serif }
main { box-sizing: border-box; display: flex; flex-direction: column; justify-content: center;
  gap: 4px; max-width: 720px; min-height: 100dvh; margin: auto; padding: 16px }
video { width: 100%; max-height: calc(100dvh - 170px); margin-bottom: 12px; border-radius: 14px;
  background: #0c0c0f }
h1, p { margin: 0; overflow-wrap: anywhere }
h1 { font-size: 24px; font-weight: 800 }
p { color: #a1a1ac }
.figures { color: inherit; font-size: 20px; font-weight: 700; font-variant-numeric: tabular-nums }
a { align-self: start; padding: 12px 0; color: #d2f34b; font-weight: 600 }`;

/** The web app shares this origin, so the page can send its signed-in owner on to the player. */
const SCRIPT = `
const bearer = JSON.parse(localStorage.getItem(${JSON.stringify(SIGN_IN_KEY)}))?.token;
if (bearer) {
  const link = document.querySelector('[data-token]').dataset.token;
  const reply = await fetch('/videos/shared/' + link, { headers: { authorization: 'Bearer ' + bearer } });
  if (reply.ok) location.replace('/video/' + encodeURIComponent((await reply.json()).id));
}`;

function hashOf(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

export const PAGE_POLICY = [
  "default-src 'none'",
  "media-src 'self'",
  "connect-src 'self'",
  "img-src 'self'",
  `style-src ${hashOf(STYLE)}`,
  `script-src ${hashOf(SCRIPT)}`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function asText(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

function page(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<meta name="color-scheme" content="dark">
<title>${asText(title)}</title>
<style>${STYLE}</style>
<main>${body}</main>
</html>`;
}

export function sharePage(
  token: string,
  { exercise = 'Form video', figures }: Caption,
  isUploaded: boolean,
): string {
  const link = asText(token);
  // The time fragment makes Safari show the first frame in place of a blank.
  const player = isUploaded
    ? `<video src="/s/${link}/content#t=0.001" controls playsinline loop preload="metadata"></video>`
    : '<p>This video is still uploading. Try again in a few minutes.</p>';
  return page(
    dotted(exercise, figures),
    `${player}
<h1>${asText(exercise)}</h1>
<p class="figures">${asText(figures)}</p>
<a href="powerlog://s/${link}" data-token="${link}">Your video? Open it in the app</a>
<script type="module">${SCRIPT}</script>`,
  );
}

export function revokedPage(): string {
  return page(
    'Video not found',
    '<h1>Video not found</h1><p>The video was deleted, or the link is incomplete. Ask the lifter for a new one.</p>',
  );
}
