import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

type Answer = { status?: number; data: unknown };

export const network = {
  /** Answers by `METHOD https://host/path`. Any other address is unreachable. */
  answers: {} as Record<string, Answer>,
  requests: [] as InternalAxiosRequestConfig[],
};

// Import this file before the app: its client copies the adapter when it is made.
axios.defaults.adapter = async (config) => {
  network.requests.push(config);
  const answer = network.answers[`${config.method?.toUpperCase()} ${config.baseURL}${config.url}`];
  if (!answer) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const response = { status: 200, statusText: '', headers: {}, config, ...answer };
  if (response.status >= 400) throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
  return response;
};
