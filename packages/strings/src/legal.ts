interface LegalDocument {
  title: string;
  sections: { heading: string; body: string }[];
}

const terms: LegalDocument = {
  title: 'Terms',
  sections: [
    {
      heading: 'Your account',
      body: 'You need an email address that you can read, because it is the only way to sign in. You must be at least 13, or older where your country requires it.',
    },
    {
      heading: 'Your moments are yours',
      body: 'You keep every right to what you capture. You allow us to store it and to show it to the people you choose, and for nothing else.',
    },
    {
      heading: 'A moment is sealed at midnight',
      body: 'After that, it can’t be edited or deleted on its own. You can still make it private, leave it out of On this day and recaps, or delete your whole account. Past days that you bring in can’t be edited, and you can undo them until the next midnight.',
    },
    {
      heading: 'Share with care',
      body: 'Don’t share anything illegal, sexual, violent or hateful, or pictures of people who wouldn’t want them shared. You can report globe moments, and report or block people. We may take a moment off the globe and bar an account from it.',
    },
    {
      heading: 'Keep a copy',
      body: 'A moment that can’t upload within 48 hours of its day ending stays only on your phone. We can’t promise that Fernday is always reachable, so you can export everything at any time.',
    },
  ],
};

const privacy: LegalDocument = {
  title: 'Privacy notice',
  sections: [
    {
      heading: 'What we keep',
      body: 'Your email address, name, username, avatar, time zone, settings and your names for places. Your moments, with their mood, note, tags and place, and where the ones you bring in came from. The files you bring them in from are read on your phone, and only the days you choose are sent to us. Your friends, activity, blocks and reports, and an identifier for each phone you use.',
    },
    {
      heading: 'Who sees a moment',
      body: 'Only you, unless you choose otherwise. Friends see everything in the moments you share with them, including earlier ones. When a friend tags you, their friends see your name on that moment. Unless you block them, other people on Fernday can see your name, username and avatar, but never your email address. Anyone with your invite link can see your name.',
    },
    {
      heading: 'The globe',
      body: 'Until your day ends, anyone on Fernday can see the photo or video, its mood and a position rounded to about 10 km. Your name, username, note and tags aren’t shown, and camera details are removed from the file. We keep a private link to your account so that we can act on reports. If a moment is reported, we can review it for 30 days, even after you replace it, delete it or make it private.',
    },
    {
      heading: 'Location',
      body: 'If you allow it, your position is read when you take a photo or video or add a place, and rounded to about 1 km before it is stored. You can remove it until midnight. A past day that you bring in keeps its own place, rounded in the same way.',
    },
    {
      heading: 'Where it is stored',
      body: 'With Google Firebase, and with the companies that store our files and send our email. It is encrypted on the way, but not end to end. To limit sign-in attempts, we briefly keep a scrambled form of your IP address. There are no adverts and no analytics, and nothing is sold.',
    },
    {
      heading: 'Leaving',
      body: 'Export everything or delete your account in Settings. Deleting hides your moments at once and removes your data within 24 hours.',
    },
  ],
};

export const legalStrings = {
  terms,
  privacy,
  formatContactLine: (supportEmail: string): string => `Questions? Write to ${supportEmail}.`,
};
