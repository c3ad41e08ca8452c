<div style="font-family: system-ui, sans-serif; color: #171717; max-width: 420px">
  <p>Type this code into Leeway:</p>
  <p style="font-size: 32px; font-weight: 700; letter-spacing: 6px">{{ .Token }}</p>
  <p>It works once, for an hour. If you didn't ask for it, you can ignore this message.</p>
</div>
