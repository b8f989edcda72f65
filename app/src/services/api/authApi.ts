import {
  authResponseSchema,
  codeVerificationResponseSchema,
  type AuthResponse,
  type CodeVerificationResponse,
  type EmailChangeRequest,
  type PasswordChangeRequest,
} from '@weeklane/domain';
import { parseResponse, type ApiClient } from './apiClient';

export async function signUp(api: ApiClient, email: string, password: string): Promise<AuthResponse> {
  return parseResponse(authResponseSchema, await api.post('/auth/signup', { email, password }));
}

export async function signInWithPassword(api: ApiClient, email: string, password: string): Promise<AuthResponse> {
  return parseResponse(authResponseSchema, await api.post('/auth/login', { email, password }));
}

export async function requestEmailCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/code/request', { email });
}

export async function signInWithCode(api: ApiClient, email: string, code: string): Promise<CodeVerificationResponse> {
  return parseResponse(codeVerificationResponseSchema, await api.post('/auth/code/verify', { email, code }));
}

export async function endServerSession(api: ApiClient): Promise<void> {
  await api.post('/auth/logout', {});
}

export async function changePassword(api: ApiClient, request: PasswordChangeRequest): Promise<void> {
  await api.put('/me/password', request);
}

export async function confirmEmail(api: ApiClient, request: EmailChangeRequest): Promise<void> {
  await api.put('/me/email', request);
}
