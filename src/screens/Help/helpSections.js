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
        answer:
          'It works best when guitars are the only instruments besides vocals, bass and drums, and it usually stays nearly silent in piano, string and synth songs. It does not reliably tell a guitar from keyboards or horns that play with it, and some lead or softly picked parts stay in Other. If a part seems to be missing, solo both tracks.',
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
    topics: [
      {
        question: 'How do I remove or isolate the vocals?',
        answer:
          'Tap Karaoke to mute them, or Vocals only to hear them alone. Tap again to turn it off. On any track, M mutes it and S plays it alone.',
      },
      {
        question: 'Where are pan and effects?',
        answer:
          "Tap a track's name to show its pan. FX opens its mic model, reverb and delay. Double-tap any slider to reset it. If the meter says CLIP, turn your loudest tracks down.",
      },
      {
        question: 'How do I loop a section?',
        answer:
          'Tap the loop button, then drag the two handles on the ruler. They snap to the beat. For exact times, or to turn snapping off, tap the loop times below the tracks. Pinch the waveforms, or use the magnifiers, to zoom.',
      },
      {
        question: 'Can I slow a song down or change its key?',
        answer:
          'Yes. Tap 1.0× above the tracks to set the speed from 0.5× to 1.5× and move the pitch by up to 12 semitones. Recording and export always use the original speed and key.',
      },
      {
        question: 'How do the metronome and count-in work?',
        answer:
          'Tap the metronome and turn on Click. It follows the beats found in your song. If it feels too fast or slow, choose Half or Double, or set or tap your own tempo. Count-in plays four beats before playback starts.',
      },
      {
        question: 'How do I move, trim or delete a take?',
        answer:
          'Tap the take, then drag it to move it, or drag its edges to trim it. The three dots beside its pan let you rename it, nudge it by as little as a millisecond, or delete it. Trimming never erases audio.',
      },
      {
        question: 'Can I undo a change?',
        answer:
          'Yes. The arrows at the top undo and redo each change, including deleting a take, until you close the project.',
      },
    ],
  },
  {
    title: 'Recording and export',
    topics: [
      {
        question: 'How do I record over a song?',
        answer:
          'In the Mixer, move the playhead to where you come in and tap the red microphone. Put on headphones, pick a mic model, tap Arm to check your level, then tap the red button. The take becomes a new track, and you can change its mic model later under FX.',
      },
      {
        question: 'Why does my take sound late?',
        answer:
          'Some headphones, Bluetooth ones above all, add more delay than they report. Select the take, tap the three dots, choose Move and trim, and lower Position until it sits on the beat. If every take is late, lower Take timing on the Record screen.',
      },
      {
        question: 'How do I export a mix or stems?',
        answer:
          'In the Mixer, tap Export. Choose Full mix, Each stem or Selected track, and WAV or M4A. When the file is ready, share it, save it to Files, or send it to the mastering app. Exported tracks all start at zero, so they line up in a DAW.',
      },
      {
        question: 'How do I cut a sample?',
        answer:
          'Loop the section in the Mixer, tap Export and turn on Loop region only. Choose WAV, so that it repeats without a gap.',
      },
    ],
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
          'Your projects live on this phone. A file that you split is sent to our server without its name, and deleted within 24 hours. There are no accounts: we know you only by a random install ID.',
      },
      {
        question: 'Are my projects backed up?',
        answer:
          'An iPhone backup holds your imported songs and takes, but not the stems, which are large. After a restore, choose Split again in the Library. Android does not back up projects, so export what you want to keep.',
      },
    ],
  },
];
