import axios, { type AxiosInstance } from 'axios';

/** Creates the client that all services share. Each request sets its own timeout and headers. */
export const createHttpClient = (apiUrl: string): AxiosInstance =>
  axios.create({ baseURL: apiUrl });
