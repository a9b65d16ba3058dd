import type { components } from './schema';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Checkout = Schemas['Checkout'];
export type CreatedModel = Schemas['CreatedModel'];
export type CreateModelRequest = Schemas['CreateModelRequest'];
export type CreditPage = Schemas['CreditPage'];
export type CreditTransaction = Schemas['CreditTransaction'];
export type ErrorBody = Schemas['Error'];
export type ErrorCode = Schemas['ErrorCode'];
export type Format = Schemas['Format'];
export type FormatList = Schemas['FormatList'];
export type Model = Schemas['Model'];
export type ModelPage = Schemas['ModelPage'];
export type ModelStatus = Schemas['ModelStatus'];
export type Session = Schemas['Session'];
export type SessionRequest = Schemas['SessionRequest'];
export type SignInCodeResponse = Schemas['SignInCodeResponse'];
export type Warning = Schemas['Warning'];
