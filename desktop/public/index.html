<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#0d0e12" />
    <meta name="google" content="notranslate" />
    <link rel="icon" href="/icon.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        /* A slide along the strip must not start the browser's back or refresh gesture. */
        overscroll-behavior: none;
        background: #0d0e12;
        user-select: none;
        -webkit-tap-highlight-color: transparent;
        scrollbar-color: #4a4e5c transparent;
      }
      #root {
        display: flex;
        height: 100%;
      }
      #root:empty {
        background: url('/icon.png') center / 160px no-repeat;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
