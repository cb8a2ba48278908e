import { sendRequest, type ApiClient, type ApiSchemas } from './sendRequest';

const AGENT_TIMEOUT_MS = 30_000;

export type AgentContext = ApiSchemas['AgentContext'];
export type AgentRequest = ApiSchemas['AgentRequest'];
export type AgentResponse = ApiSchemas['AgentResponse'];
export type AgentDraft = ApiSchemas['AgentDraft'];

export type Proposal = ApiSchemas['AgentProposal'];
export type ProposalType = Proposal['type'];
export type ProposalFields<Type extends ProposalType> = Extract<Proposal, { type: Type }>['fields'];

export type AgentQuery = ApiSchemas['AgentQuery'];
export type QueryOf<Type extends AgentQuery['type']> = Extract<AgentQuery, { type: Type }>;

export type AgentApi = {
  sendMessage(accessToken: string, request: AgentRequest): Promise<AgentResponse>;
};

export function createAgentApi(client: ApiClient): AgentApi {
  return {
    sendMessage: (accessToken, body) =>
      sendRequest((options) => client.POST('/agent/message', { ...options, body }), {
        accessToken,
        timeoutMs: AGENT_TIMEOUT_MS,
      }),
  };
}
