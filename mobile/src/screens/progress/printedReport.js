import { t } from 'i18next';
import moment from 'moment';
import { byDeadline } from '@tcb/domain/tasks';
import { dayOf, extentOf, rowsOf } from '../../components/gantt/timeline';
import { colors } from '../../constants/theme';
import { markup } from '../../utils/markup';
import { doneText, nextText, spanText } from '../../utils/taskWords';
import { HEALTH_LOOKS } from './HealthPill';
import { forGuests } from './SharePreview';

const STYLE = markup`
    @page { margin: 16mm; }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; font: 12px/1.5 system-ui, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
    h1 { margin: 0; font-size: 24px; color: ${colors.primary}; }
    h2 { margin: 24px 0 8px; font-size: 16px; break-after: avoid; }
    p { margin: 0; white-space: pre-wrap; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    th, td { padding: 6px 8px 6px 0; border-bottom: 1px solid ${colors.line}; text-align: left; }
    tr, article { break-inside: avoid; }
    article { padding: 8px 0; border-bottom: 1px solid ${colors.line}; }
    .muted, th { color: ${colors.muted}; }
    .late { color: ${colors.errorText}; }
    .summary { display: flex; align-items: center; gap: 16px; margin-top: 16px; }
    .percent { font-size: 40px; font-weight: 700; color: ${colors.primary}; white-space: nowrap; }
    .pill { padding: 2px 10px; border-radius: 99px; font-weight: 600; }
    .track { position: relative; height: 12px; }
    .bar { position: absolute; height: 100%; min-width: 4px; border-radius: 6px; }
    .today { position: absolute; top: -10px; bottom: -10px; border-left: 1px solid ${colors.error}; }`;

const longDate = (date) => moment(date).format('D MMMM YYYY');

function healthPill(health) {
    const { ground, ink } = HEALTH_LOOKS[health].tone;
    return markup`<span class="pill" style="background: ${ground}; color: ${ink}">${t(`progress.healths.${health}`)}</span>`;
}

function taskTable({ tasks, summary, buttonOf, today }) {
    const rows = rowsOf(tasks);
    const undated = tasks.filter((task) => !spanText(task)).sort(byDeadline);
    const extent = rows.length > 0 && extentOf(rows);
    const share = (days) => `${((100 * days) / (extent.last - extent.first + 1)).toFixed(3)}%`;
    const now = dayOf(today);
    const todayLine =
        now >= extent.first &&
        now <= extent.last &&
        markup`<div class="today" style="left: ${share(now - extent.first + 0.5)}"></div>`;

    function tableRow({ task, first, last }) {
        const { label, color } = forGuests(buttonOf(task)) ?? {};
        const place = first !== undefined && `left: ${share(first - extent.first)}; width: ${share(last - first + 1)}`;
        return markup`<tr>
            <td>${task.title}</td>
            <td>${spanText(task)}</td>
            <td>${label}${summary.late.includes(task) && markup` <b class="late">${t('progress.late')}</b>`}</td>
            <td><div class="track">${place && markup`<div class="bar" style="${place}; background: ${color}"></div>${todayLine}`}</div></td>
        </tr>`;
    }
    return markup`<table>
        <thead><tr>
            <th width="28%">${t('progress.printed.task')}</th>
            <th width="20%">${t('progress.printed.dates')}</th>
            <th width="20%">${t('progress.printed.status')}</th>
            <th>${t('progress.timeline')}</th>
        </tr></thead>
        ${[...rows, ...undated.map((task) => ({ task }))].map(tableRow)}
    </table>`;
}

const updateEntry = ({ health, createdAt, percent, taskTitle, taskPercent, note }) => markup`<article>
    <div>${healthPill(health)} <span class="muted">${longDate(createdAt)} · ${t('progress.percentOverall', { percent })}</span></div>
    ${taskTitle && markup`<b>${taskTitle}${taskPercent !== null && `: ${taskPercent}%`}</b>`}
    <p>${note}</p>
</article>`;

/** A space's progress as a page to print. Whoever prints it, it holds only what the space's guests can see. */
export function printedReport(progress) {
    const { space, summary, updates, today } = progress;
    const title = `${t('progress.printed.title')} · ${longDate(today)}`;
    return String(markup`<!doctype html>
        <html lang="en">
        <head><meta charset="utf-8"><title>${space.name} · ${title}</title><style>${STYLE}</style></head>
        <body>
            <h1>${space.name}</h1>
            <p class="muted">${title}</p>
            <div class="summary">
                <div class="percent">${summary.percent}%</div>
                <div><b>${doneText(summary.done, summary.total)}</b><p class="muted">${nextText(summary)}</p></div>
                ${updates.length > 0 && healthPill(updates[0].health)}
            </div>
            <h2>${t('progress.views.tasks')}</h2>
            ${taskTable(progress)}
            ${updates.length > 0 && markup`<h2>${t('progress.updates')}</h2>${updates.map(updateEntry)}`}
        </body>
        </html>`);
}
