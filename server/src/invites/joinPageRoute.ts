import { formatInviteCode, INVITE_LIFETIME_DAYS, isValidInviteCode, normalizeInviteCode } from '@weeklane/domain';
import escapeHtml from 'escape-html';
import { z } from 'zod';
import type { ServerConfig } from '../config';
import type { Api } from '../http/createApi';
import { renderJoinPageLayout } from './joinPageLayout';

const MALFORMED_LINK_HTML = `
  <h1>This link is incomplete</h1>
  <p>Check that you copied all of it, or ask the board’s owner for a new invite.</p>
`;

function renderDownloadLink(label: string, url: string | undefined): string {
  return url ? `<a href="${escapeHtml(url)}">${label}</a>` : '';
}

function renderInvite(config: ServerConfig, code: string): string {
  return `
    <h1>You’re invited to a board</h1>
    <p>An invite works for one person and lasts ${INVITE_LIFETIME_DAYS} days.</p>
    <div class="code">${escapeHtml(formatInviteCode(code))}</div>
    <a class="primary" href="weeklane://join/${escapeHtml(code)}">Open in Weeklane</a>
    <p>New to Weeklane? Install it on your phone and open this link again, or tap “Enter code” on its Boards tab.</p>
    ${renderDownloadLink('Get it for iPhone', config.IOS_DOWNLOAD_URL)}
    ${renderDownloadLink('Get it for Android', config.ANDROID_DOWNLOAD_URL)}
  `;
}

/** The page reads no invite, so a link preview cannot use a code up and nobody can test a guess against it. */
export function registerJoinPageRoute(api: Api, config: ServerConfig): void {
  api.get(
    '/join/:code',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Show the page of an invite link',
        produces: ['text/html'],
        params: z.object({ code: z.string() }),
      },
    },
    ({ params }, reply) => {
      const code = normalizeInviteCode(params.code);
      reply.type('text/html; charset=utf-8');
      if (!isValidInviteCode(code)) {
        return reply.code(404).send(renderJoinPageLayout(MALFORMED_LINK_HTML));
      }
      return reply.send(renderJoinPageLayout(renderInvite(config, code)));
    },
  );
}
