/**
 * `inactive`: visible but without input focus (a system prompt, another desktop window).
 * `background`: the system may suspend or end the process at any time.
 */
export type AppState = 'active' | 'inactive' | 'background';
