<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #faf7f2; color: #0d2a57; font-family: -apple-system, 'Segoe UI', Roboto, sans-serif">
    <div style="max-width: 480px; margin: 0 auto">
      <div style="padding: 20px 24px; border-radius: 20px 20px 0 0; background: #0d2a57; color: #ffffff; font-size: 24px; font-weight: 900">
        Porch<span style="color: #5eead4">light</span>
      </div>
      <div style="padding: 24px; border: 1px solid #e7e1d6; border-top: 0; border-radius: 0 0 20px 20px; background: #ffffff">
        <h1 style="margin: 0; font-size: 20px; line-height: 26px">{{.Subject}}</h1>
        {{range .Paragraphs}}
        <p style="margin: 12px 0 0; font-size: 16px; line-height: 23px">{{.}}</p>
        {{end}} {{with .Code}}
        <p style="margin: 20px 0 0; padding: 16px; border-radius: 16px; background: #e0f2fe; font-size: 32px; font-weight: 800; letter-spacing: 6px; text-align: center">{{.}}</p>
        {{end}}
      </div>
      {{with .Footnote}}
      <p style="margin: 16px 24px 0; color: rgb(71, 85, 105); font-size: 13px; line-height: 18px">{{.}}</p>
      {{end}}
    </div>
  </body>
</html>
