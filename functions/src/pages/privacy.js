// The privacy notice that the app stores link to.

const { markup } = require('../../domain/html');
const { page } = require('./layout');

/** @type {PageHandler} */
const privacyPage = (ctx) =>
  page(
    'Privacy notice',
    markup`<p>Nkae keeps the books of gifts made at funerals and memorials. It moves no money, shows no advertising and sells no data.</p>
<h2>What is kept</h2><ul>
<li>Of a user: phone number, display name, a hash of the password if one is set, the names of the phones that are signed in and when each was last used, and their events and roles.</li>
<li>Of a contributor: what the collector typed, which is a name and the gift, and may include a phone number, a town or group, a payment reference and a note.</li>
<li>Of someone who owes a levy or has made a pledge: a name, the amount and perhaps a phone number, for reminders.</li>
<li>Of an event: its details, cash handovers, expenses, loans and shares, with the names of those concerned, and a log of text messages.</li>
<li>Hashes of sign-in codes and network addresses, to stop guessing. They expire within a day and are then deleted.</li></ul>
<h2>Who sees it</h2><ul>
<li>An event’s organisers see all of its books. Other members see the contributions that they collected, the totals and the latest names and gifts, but no other contributor’s phone number.</li>
<li>Announcers see names, towns and gifts in order to read them out. A contributor can ask for the amount, or everything, to be left out.</li>
<li>Whoever holds a receipt can see its event, amount, date and status, and nothing of the contributor.</li></ul>
<h2>Who handles it for us</h2>
<p>Google Firebase stores the data and signs users in, on servers outside Ghana. An SMS provider receives the numbers and texts of messages. Sentry receives crash reports, without names, phone numbers, codes or links. Fingerprints and faces never leave the phone.</p>
<h2>How long, and how to delete it</h2>
<p>An account is kept until its user deletes it, in the app or on the page below. Events in which nobody else is a member or has recorded go with it. In shared events the gifts stay, since they are the family’s books, and the user becomes “Former member”.</p>
<a href="deleteMyAccount">Delete my account</a>
<h2>Questions and requests</h2>
<p>To see, correct or object to what is kept about you, ask the event’s organiser or contact ${ctx.settings.operatorContact}. You may also complain to Ghana’s Data Protection Commission.</p>`,
  );

module.exports = { privacyPage };
