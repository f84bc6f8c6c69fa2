import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The picker rejects when the user cancels. */
export const whenCancelled =
  <Answer>(answer: Answer) =>
  (error: unknown): Answer => {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return answer;
    }
    throw error;
  };
