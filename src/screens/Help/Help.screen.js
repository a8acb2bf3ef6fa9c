import {Fragment} from 'react';
import Card from '../../components/common/Card';
import Screen from '../../components/common/Screen';
import ScreenBody from '../../components/common/ScreenBody';
import ScreenHeader from '../../components/common/ScreenHeader';
import SectionTitle from '../../components/common/SectionTitle';
import FeedbackRow from '../../components/feature/menu/FeedbackRow';
import HelpTopic from '../../components/feature/menu/HelpTopic';
import {HELP_SECTIONS} from './helpSections';

export default function HelpScreen() {
  return (
    <Screen>
      <ScreenHeader title="Help" />
      <ScreenBody>
        {HELP_SECTIONS.map(({title, topics}) => (
          <Fragment key={title}>
            <SectionTitle>{title}</SectionTitle>
            {topics.map(topic => (
              <HelpTopic key={topic.question} {...topic} />
            ))}
          </Fragment>
        ))}
        <SectionTitle>Still stuck?</SectionTitle>
        <Card>
          <FeedbackRow description="Ask a question or request a feature" />
        </Card>
      </ScreenBody>
    </Screen>
  );
}
