<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Waypick preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      /* A browser would scroll a sheet's container to a field focused during the slide. */
      div:has([role="dialog"]) {
        /* biome-ignore lint/complexity/noImportantStyles: the container's overflow is an inline style */
        overflow: clip !important;
      }
      /* Text fields draw their own focus border, as they do on a phone. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
