export const DISCLAIMER =
  'AI writes the voices. Otherwise is not a mental health service or a substitute for professional help.';

export interface TextDocument {
  title: string;
  lead: string;
  sections: {
    title: string;
    icon:
      | 'device'
      | 'subscription'
      | 'trash'
      | 'lock'
      | 'help'
      | 'sparkle'
      | 'crown'
      | 'personas'
      | 'feather';
    paragraphs: string[];
  }[];
}

/** PRIVACY.md holds the same text, and a test keeps the two equal. */
export const PRIVACY_DOCUMENT: TextDocument = {
  title: 'Privacy',
  lead: 'Your words never leave this phone. Otherwise has no account, no tracking, no ads and no server.',
  sections: [
    {
      title: 'What stays here',
      icon: 'device',
      paragraphs: [
        'The model runs on your phone. What you write and what the voices answer are never sent anywhere, and nobody at Otherwise can read them.',
        'With Keep history on, your thoughts, their perspectives and your draft are kept in the app’s private storage. With it off, they are never stored.',
        'Nothing is included in backups or device transfers, so a new phone starts empty. Purchases come back with Restore purchases.',
      ],
    },
    {
      title: 'What goes online',
      icon: 'subscription',
      paragraphs: [
        'Only prices, purchases and the check of what you own. They go to your app store with a random ID that was made on this phone, and never with your words.',
      ],
    },
    {
      title: 'Deleting',
      icon: 'trash',
      paragraphs: [
        'Delete one thought or all of them in History. Turning off Keep history erases everything that was stored, and so does uninstalling the app.',
      ],
    },
    {
      title: 'Other eyes',
      icon: 'lock',
      paragraphs: [
        'The app switcher hides your words on iPhone, iPad and Android 13 or later. App lock also asks for your face, fingerprint or passcode, and on Android it blocks screenshots.',
        'Your keyboard and its dictation are separate apps with their own privacy settings.',
      ],
    },
    {
      title: 'The crisis check',
      icon: 'help',
      paragraphs: [
        'The app looks for signs of self-harm on this phone only, so that it can show you a helpline. The result is not stored and nobody is told.',
      ],
    },
  ],
};

export const TERMS_DOCUMENT: TextDocument = {
  title: 'Terms',
  lead: 'Otherwise is a creative thinking tool. By using it you accept these terms and those of your app store.',
  sections: [
    {
      title: 'The voices',
      icon: 'sparkle',
      paragraphs: [
        DISCLAIMER,
        'A perspective can be wrong or miss the point, and it is never medical, legal or financial advice. Historical figures are imagined, not quoted.',
      ],
    },
    {
      title: 'Otherwise Pro',
      icon: 'crown',
      paragraphs: [
        'Pro is a monthly subscription, charged to your store account at the price shown. It renews each month unless you cancel at least 24 hours before the period ends.',
        'Cancel with Manage subscription in Settings. Pro lasts until the end of the paid period, and your history stays readable afterwards.',
      ],
    },
    {
      title: 'Voice packs',
      icon: 'personas',
      paragraphs: [
        'A pack is a one-time purchase for your store account, and it works with or without Pro. Refunds for packs and for Pro are handled by your app store.',
      ],
    },
    {
      title: 'Your words',
      icon: 'feather',
      paragraphs: [
        'What you write is yours. It exists only on your phone, so it cannot be recovered if you delete it or lose the phone.',
      ],
    },
  ],
};
