import { renderHook } from '@testing-library/react-native';
import { MD3DarkTheme } from 'react-native-paper';

import ThemeProvider from '../ThemeProvider';
import { useAppTheme } from '../useAppTheme';

function renderTheme(themeMode) {
    const wrapper = ({ children }) => <ThemeProvider themeMode={themeMode}>{children}</ThemeProvider>;
    return renderHook(useAppTheme, { wrapper }).result.current;
}

test.each(['dark', 'light'])('the %s mode overrides the system', themeMode => {
    expect(renderTheme(themeMode).dark).toBe(themeMode === 'dark');
});

test('no Paper colour role keeps its default value', () => {
    const { colors } = renderTheme('dark');
    const defaultRoles = Object.keys(MD3DarkTheme.colors).filter(role => colors[role] === MD3DarkTheme.colors[role]);

    expect(defaultRoles).toEqual([]);
});
