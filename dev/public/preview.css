html {
    height: 100%;
    color-scheme: dark light;
    background: light-dark(#dfe4e8, #050607);
}

/* The body is the phone's screen. The transform keeps fixed-position modals inside it. */
body {
    height: 100%;
    max-width: 430px;
    margin: 0 auto;
    transform: translateZ(0);
}

#root {
    display: flex;
    height: 100%;
    overflow: clip;
}

/* A phone draws neither scroll bars that take up width nor a focus ring around a text field. */
* {
    scrollbar-width: none;
}

#root :is(input, textarea) {
    outline: none;
}

#controls:not([hidden]) {
    position: absolute;
    top: 100%;
    display: grid;
    gap: 14px;
    width: 220px;
    padding: 24px;
    font:
        13px Inter-Regular,
        sans-serif;
}

#controls label {
    display: grid;
    gap: 4px;
    overflow-wrap: anywhere;
}

#controls :is(input, select) {
    box-sizing: border-box;
    width: 220px;
    padding: 6px;
    font: inherit;
}

@media (min-width: 980px) {
    #controls:not([hidden]) {
        top: 0;
        left: 100%;
    }
}
