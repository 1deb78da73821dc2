// Response bodies in the documented shape of each service.

export function createTranslationBody(translatedText: string) {
  return {
    data: { translations: [{ translatedText, detectedSourceLanguage: 'en' }] },
  };
}

export function createSpeechBody(...transcripts: string[]) {
  return {
    results: transcripts.map(transcript => ({
      alternatives: [{ transcript, confidence: 0.9 }],
      languageCode: 'en-us',
    })),
    totalBilledTime: '2s',
  };
}

export function createChatBody(content: string | null, choice = {}) {
  return {
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        message: { role: 'assistant', content, refusal: null },
        finish_reason: 'stop',
        ...choice,
      },
    ],
  };
}

export function createGoogleError(
  code: number,
  message: string,
  reason: string,
) {
  return {
    status: code,
    body: {
      error: { code, message, errors: [{ message, domain: 'global', reason }] },
    },
  };
}

export function createChatError(status: number, message: string, code: string) {
  return { status, body: { error: { message, param: null, code } } };
}
