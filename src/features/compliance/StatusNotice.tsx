import type {ComponentProps, ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import type {StatusText} from '../resultTexts/statusText';

type StatusNoticeProps = Omit<ComponentProps<typeof Notice>, keyof StatusText> & {text: StatusText};

export function StatusNotice({text, ...noticeProps}: StatusNoticeProps): ReactElement {
  return <Notice {...noticeProps} title={`${text.title}.`} message={text.message} />;
}
