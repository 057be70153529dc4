import { idSchema } from '@manita/rules/validation.js';
import { answerTicket, closeTicket, listOpenTickets } from '../support/tickets.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage:
  npm run support -- list
  npm run support -- answer <ticket id> "<answer>"
  npm run support -- close <ticket id>`;

function printTicket(ticket) {
  console.log(`${ticket.id}  ${ticket.createdAt.toISOString()}`);
  console.log(`  From:    ${ticket.displayName} (${ticket.userId}, language ${ticket.language})`);
  console.log(`  Subject: ${ticket.subject}`);
  if (ticket.reportedPostId) console.log(`  Reports: post ${ticket.reportedPostId}`);
  if (ticket.reportedUserId) console.log(`  Reports: member ${ticket.reportedUserId}`);
  console.log(ticket.body.replace(/^/gm, '  > '));
  if (ticket.answer) console.log(`  Answer:  ${ticket.answer}`);
  console.log();
}

await runCommand(async (context) => {
  const [commandName, ticketId, ...answerWords] = process.argv.slice(2);
  const hasTicketId = idSchema.safeParse(ticketId).success;
  const answer = answerWords.join(' ').trim();

  if (commandName === 'list') {
    const tickets = await listOpenTickets(context);
    tickets.forEach(printTicket);
    console.log(`Open tickets shown: ${tickets.length}`);
  } else if (commandName === 'answer' && hasTicketId && answer) {
    await answerTicket(context, { ticketId, answer });
    console.log('Answered. The ticket stays open until it is closed.');
  } else if (commandName === 'close' && hasTicketId) {
    await closeTicket(context, { ticketId });
    console.log('Closed.');
  } else {
    console.error(USAGE);
    process.exitCode = 2;
  }
});
