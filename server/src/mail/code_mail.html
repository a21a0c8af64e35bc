<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Hustings {code_name}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f5f5f5">
    <table
      role="presentation"
      align="center"
      width="100%"
      style="max-width: 440px; font-family: system-ui, Helvetica, Arial, sans-serif; color: #171717"
    >
      <tr>
        <td style="padding: 32px 24px; border-radius: 16px; background: #ffffff">
          <p style="margin: 0; font-size: 15px; font-weight: 700; color: #2563eb">Hustings</p>
          <h1 style="margin: 8px 0; font-size: 24px">Your {code_name}</h1>
          <p style="margin: 0; font-size: 16px; line-height: 24px">{instruction}</p>
          <p
            style="
              margin: 24px 0;
              padding: 16px;
              border-radius: 12px;
              background: #dbeafe;
              color: #1d4ed8;
              font-size: 32px;
              font-weight: 700;
              letter-spacing: 6px;
              text-align: center;
            "
          >
            {code}
          </p>
          <p style="margin: 0; font-size: 14px; line-height: 21px; color: #666666">
            It works once and expires in {lifetime_minutes} minutes. Never share it: election
            officers will never ask for it. {warning}
          </p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px; font-size: 13px; color: #666666; text-align: center">
          The official voting app of {university_name}
        </td>
      </tr>
    </table>
  </body>
</html>
