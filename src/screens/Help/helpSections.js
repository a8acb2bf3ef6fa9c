import {FREE_RECORDING_COUNT, FREE_SPLIT_COUNT} from '../../constants/account';

export const HELP_SECTIONS = [
  {
    title: 'Splitting',
    topics: [
      {
        question: 'Which files can I import?',
        answer:
          'm4a, mp3, wav, aif, flac and caf, of any length up to 2 GB. Pick one from Files, share it to Takeapart from another app, or make a new recording. Songs from streaming services are copy-protected and will not open.',
      },
      {
        question: 'Can I leave while a song is splitting?',
        answer:
          'Yes. Once the upload has finished, our server keeps working even if you close the app. Open Takeapart within a day to download your stems. If your connection drops, the upload carries on from where it stopped.',
      },
      {
        question: 'What goes into the Guitar stem?',
        answer: 'GUITAR',
      },
      {
        question: 'How do I clean up a podcast or voice memo?',
        answer:
          'Choose Vocals + instrumental, then Speech. You get the voice on one track and the noise or music behind it on another. For singing, choose Music: Speech would cut into held notes.',
      },
    ],
  },
  {
    title: 'Mixing and practice',
    topics: [],
  },
  {
    title: 'Plan and privacy',
    topics: [
      {
        question: 'What does the free plan include?',
        answer: `${FREE_SPLIT_COUNT} splits and ${FREE_RECORDING_COUNT} recordings. A split that fails or that you cancel does not count. Playing, mixing and exporting your projects is always free, also after a subscription ends.`,
      },
      {
        question: 'How do I restore or cancel my subscription?',
        answer:
          'Open Subscription in the menu. Restore brings your plan to a new phone that uses the same store account. Manage or cancel opens your subscription in the store.',
      },
      {
        question: 'What happens to my audio?',
        answer:
          'Projects and takes live on this phone only and are not part of its cloud backup, so export what you want to keep. A file that you split is sent to our server without its name, and deleted within 24 hours. There are no accounts: we know you only by a random install ID.',
      },
    ],
  },
];
