import { useFocusEffect, useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { showErrorToast, showToast } from '@/components/toasts';
import { useAsyncAction } from '@/components/useAsyncAction';
import { getUserMessage } from '@/domain/errors';
import { parseHttpsUrl } from '@/domain/url';
import { findAddress, validateUrl } from '@/domain/urlInput';
import { useServices } from '@/runtime/RuntimeProvider';
import { createJob } from '@/services/conversion/createJob';

export interface UrlForm {
  text: string;
  errorMessage: string | null;
  shareCount: number;
  changeText: (text: string) => void;
  receiveSharedUrl: (url: string) => void;
  pasteText: () => void;
  submitUrl: () => void;
}

export function useUrlForm(): UrlForm {
  const services = useServices();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [shareCount, setShareCount] = useState(0);
  const submittedJobIdRef = useRef<string | null>(null);

  // An incomplete address is not an error while it is typed, but a complete wrong scheme is.
  const error = validateUrl(text);
  const isErrorVisible = isSubmitted || (error?.code === 'insecureUrl' && text.includes('://'));

  const changeText = useCallback((nextText: string) => {
    submittedJobIdRef.current = null;
    setText(nextText);
    setIsSubmitted(false);
  }, []);

  // The address stays for correction after a failure, and is cleared once it is converted.
  useFocusEffect(
    useCallback(() => {
      if (submittedJobIdRef.current === null) return;
      services.jobs.getJob(submittedJobIdRef.current).then((job) => {
        if (job?.state === 'done' && job.id === submittedJobIdRef.current) changeText('');
      }, showErrorToast);
    }, [services, changeText]),
  );

  function receiveSharedUrl(url: string): void {
    changeText(url);
    setShareCount(shareCount + 1);
  }

  const pasteAction = useAsyncAction(async () => {
    const url = findAddress(await Clipboard.getStringAsync());
    if (url === null) showToast('There’s no link to paste. Copy one first.', 'error');
    else changeText(url);
  });

  const submitAction = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (error) return;
    Keyboard.dismiss();
    const job = await createJob(services, { sourceType: 'url', source: parseHttpsUrl(text) });
    submittedJobIdRef.current = job.id;
    navigation.navigate('Preview', { jobId: job.id });
  });

  return {
    text,
    errorMessage: error && isErrorVisible ? getUserMessage(error) : null,
    shareCount,
    changeText,
    receiveSharedUrl,
    pasteText: pasteAction.run,
    submitUrl: submitAction.run,
  };
}
