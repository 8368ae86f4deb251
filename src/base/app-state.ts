/**
 * `inactive`: visible but without input focus (a system prompt, another desktop window).
 * `background`: the system may suspend or end the process at any time.
 * `terminating`: the desktop window is closing, and `background` follows. A phone gives no notice.
 */
export type AppState = 'active' | 'inactive' | 'terminating' | 'background';
