import { readFile } from 'node:fs/promises';
import { Option } from 'commander';
import { deliver, sampleRequest } from '../features/website/standIn.js';

const sampleOrder = () => JSON.stringify({ ...sampleRequest(), kind: 'order', amount: 49.5, currency: 'USD' });

export function addSiteCommand(program) {
    program
        .command('site-stand-in')
        .description('post a signed order to the website desk, as a linked site would')
        .argument('<webhook-address>', "the site's address, from Integrations")
        .addOption(new Option('--secret <secret>', "the site's secret").env('SITE_SECRET').makeOptionMandatory())
        .option('--body <file>', 'send this JSON file in place of a test order')
        .action(async (webhookUrl, { secret, body: file }) => {
            const { outcome, id } = await deliver({ webhookUrl, secret }, file ? await readFile(file) : sampleOrder());
            console.log(id ? `${outcome} ${id}` : outcome);
        });
}
