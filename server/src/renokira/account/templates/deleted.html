<h1>Your data is deleted</h1>
<p>RenoKira no longer holds an account, projects or photos for <strong>$email</strong>.</p>
<p>The next time the app connects on one of your phones, it signs out and clears its copy.</p>
